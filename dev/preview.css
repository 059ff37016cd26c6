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
  background: var(--color-page);
}

#app {
  display: flex;
  height: 100%;
  overflow: clip;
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

/* A covered screen keeps its layout, as on phones. Without one, FlashList renders every row. */
#app [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
