export { RenameSheetScreen as default } from '@/screens/editor/RenameSheetScreen';
