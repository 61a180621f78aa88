// Metro turns PDFium's `import.meta` into this global, which Expo sets up only in a window.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: self.location.href } });
