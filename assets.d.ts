/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.xlsx' {
  const assetModuleId: number;
  export default assetModuleId;
}
