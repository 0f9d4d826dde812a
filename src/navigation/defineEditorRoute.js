export function defineEditorRoute(name, component) {
  return {
    name,
    component,
    // A native modal would cover the sheets and toasts, so editors are cards that slide up.
    options: { animation: 'slide_from_bottom' },
    // With a constant id, a double tap cannot stack two editors.
    getId: () => name,
  };
}
