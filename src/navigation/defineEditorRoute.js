export function defineEditorRoute(name, component) {
  return {
    name,
    component,
    // A native modal would cover the sheets and toasts, so editors are cards that slide up.
    options: { animation: 'slide_from_bottom' },
    // A double tap pushes equal params twice, which must open one editor.
    getId: ({ params }) => JSON.stringify(params ?? {}),
  };
}
