export { PhotoSourceScreen as default } from '@/screens/photos/PhotoSourceScreen';
