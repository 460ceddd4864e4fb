export { BorderScreen as default } from '@/screens/editor/BorderScreen';
