export { SheetMenuScreen as default } from '@/screens/editor/SheetMenuScreen';
