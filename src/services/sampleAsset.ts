export { default as SAMPLE_ASSET_MODULE_ID } from '../../assets/sample-report.xlsx';

export const SAMPLE_FILE_NAME = 'Harbour yard.xlsx';
