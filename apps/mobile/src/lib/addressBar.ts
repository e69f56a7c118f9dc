// A phone has no address bar to keep.
export {};
