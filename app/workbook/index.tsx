export { WorkbookScreen as default } from '@/screens/WorkbookScreen';
