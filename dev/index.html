<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ferrule</title>
    <link rel="icon" href="data:," />
    <!-- Linked, not imported: NativeWind reads its dark mode setting from CSS when it loads. -->
    <link rel="stylesheet" href="./preview.css" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <div id="app"><p id="status" role="status"></p></div>
    <aside id="controls" aria-label="Preview controls">
      <strong>Browser preview</strong>
      <button id="load-sample-data" type="button">Load sample data</button>
      <label
        ><input id="deny-photo-access" type="checkbox" autocomplete="off" /> Deny photo
        access</label
      >
      <p id="keep-awake" hidden>The app is keeping the display on.</p>
    </aside>
  </body>
</html>
