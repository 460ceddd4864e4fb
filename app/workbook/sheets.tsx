export { SheetListScreen as default } from '@/screens/editor/SheetListScreen';
