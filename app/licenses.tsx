export { LicensesScreen as default } from '@/screens/LicensesScreen';
