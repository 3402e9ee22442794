export type PreviewOptions = {
  apiUrl: string;
  hasDemoSignIn: boolean;
};

declare global {
  interface Window {
    /** Set by browser tests before the bundle loads, so that one build serves every test's API. */
    previewOptions?: PreviewOptions;
  }
}
