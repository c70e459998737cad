<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>TidyPenny dev console</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="console"></div>
    <script type="module">
      import '../console/main';
    </script>
  </body>
</html>
