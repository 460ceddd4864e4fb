export { ChoicesScreen as default } from '@/screens/editor/ChoicesScreen';
