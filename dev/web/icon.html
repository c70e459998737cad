<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>TidyPenny's icon</title>
  </head>
  <body style="margin: 0">
    <script type="module">
      import '../icons/page';
    </script>
  </body>
</html>
