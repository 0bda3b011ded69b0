/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module "moment/locale/*";

declare module "*.ttf" {
  const assetId: number;
  export default assetId;
}
