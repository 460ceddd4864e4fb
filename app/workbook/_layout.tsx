export { WorkbookLayout as default } from '@/screens/WorkbookLayout';
