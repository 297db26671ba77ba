// A phone has no Tab or Escape key. These listeners give the preview what a desktop user expects.

/** Keeps the keyboard focus out of covered screens, and returns it when they are uncovered. */
function observeCoveredViews(root: HTMLElement): void {
  const focusedElementByView = new WeakMap<Node, HTMLElement>();
  root.addEventListener('focusin', (event) => {
    for (const view of event.composedPath()) {
      focusedElementByView.set(view as Node, event.target as HTMLElement);
    }
  });
  new MutationObserver((mutations) => {
    for (const view of mutations.map((mutation) => mutation.target as HTMLElement)) {
      view.inert = view.ariaHidden === 'true';
      if (!view.inert && document.activeElement === document.body) {
        focusedElementByView.get(view)?.focus({ preventScroll: true });
      }
    }
  }).observe(root, { subtree: true, attributeFilter: ['aria-hidden'] });
}

function pressTopmostBackdrop(root: HTMLElement): void {
  const backdrop = root.querySelector('[role=dialog]:not([inert] *)')?.previousElementSibling;
  if (backdrop instanceof HTMLElement) backdrop.click();
}

export function enableDialogKeyboard(root: HTMLElement): void {
  observeCoveredViews(root);
  // Captures, because react-native-web's TextInput stops the propagation of key events.
  document.addEventListener(
    'keydown',
    (event) => {
      if (event.key === 'Escape') pressTopmostBackdrop(root);
    },
    { capture: true },
  );
}
