export { ColorScreen as default } from '@/screens/editor/ColorScreen';
