/** Phones hide a covered Modal from screen readers. react-native-web only removes its role. */
export function hideCoveredModals() {
  new MutationObserver(() => {
    const modalRoots = [...document.querySelectorAll('body > div:not(#app)')];
    for (const modalRoot of modalRoots) {
      modalRoot.ariaHidden = String(modalRoot !== modalRoots.at(-1));
    }
  }).observe(document.body, { childList: true });
}
