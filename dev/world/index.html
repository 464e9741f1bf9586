<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Offhook and the outside world</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./styles/index.css" />
  </head>
  <body>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
