@import '../global.css';

@font-face {
  font-family: 'Fraunces-Bold';
  src: url('../assets/fonts/Fraunces-Bold.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Regular';
  src: url('../assets/fonts/PlusJakartaSans-Regular.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('../assets/fonts/PlusJakartaSans-SemiBold.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('../assets/fonts/PlusJakartaSans-Bold.ttf');
}

html {
  height: 100%;
  overflow: hidden;
  background: var(--color-well);
  color-scheme: light dark;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* The body is the phone's frame: a Modal mounts in it, and containment keeps the Modal inside. */
body {
  height: 100%;
  margin: 0 auto;
  contain: layout;
  overflow-y: clip;
  /* On a phone, text is selectable only where the app asks for it. */
  user-select: none;
  background: var(--color-page);
}

#app {
  display: flex;
  height: 100%;
  overflow: clip;
}

/*
 * On a phone, a covered screen or an inactive tab keeps its size and is not drawn. In a browser,
 * React Navigation collapses the first, so that a list in it measures every row as 0 high and
 * mounts them all, and draws the second behind the active tab.
 */
#app [aria-hidden='true'][style*='display: none'],
#app [style*='z-index: -1']:has(> [aria-hidden='true']) {
  display: flex !important;
  content-visibility: hidden;
}

#status,
#controls {
  color: var(--color-body);
  font: 14px/1.5 'PlusJakartaSans-Regular';
}

#status {
  margin: auto;
  padding: 20px;
  text-align: center;
}

#controls {
  position: absolute;
  top: 24px;
  left: calc(100% + 24px);
  display: none;
  width: 170px;
  gap: 12px;
}

#controls strong {
  font: 16px 'Fraunces-Bold';
}

#controls button {
  padding: 10px;
  border: 1px solid var(--color-control);
  border-radius: 14px;
  background: var(--color-card);
}

@media (min-width: 600px) {
  body {
    width: 390px;
    box-shadow: 0 0 0 1px var(--color-rule);
  }
}

@media (min-width: 800px) {
  #controls {
    display: grid;
  }
}

/* Phones draw no focus ring around a field. The app shows focus on the field's border. */
input:not([type='checkbox']),
textarea {
  outline: none;
}
