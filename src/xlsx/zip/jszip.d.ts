// The unminified browser build, which Metro bundles without polyfills and `patches/` modifies.
declare module 'jszip/dist/jszip.js' {
  import JSZip from 'jszip';

  export default JSZip;
}
