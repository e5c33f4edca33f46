<!doctype html>
<html lang="en">
  <head>
    <title>About us</title>
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <h1>About us</h1>
    <p>Two ovens, three bakers and one very old sourdough starter.</p>
    <a href="index.html">Home</a>
  </body>
</html>
