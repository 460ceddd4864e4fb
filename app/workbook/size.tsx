export { SizeScreen as default } from '@/screens/editor/SizeScreen';
