// React Native's FormData streams a file from its URI; the DOM declaration lacks this overload.
interface FormData {
  append(name: string, value: Blob | { uri: string; name: string; type: string }): void;
}
