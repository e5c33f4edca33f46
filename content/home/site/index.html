<!doctype html>
<html lang="en">
  <head>
    <title>Harbour Bakery</title>
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <h1>Harbour Bakery</h1>
    <p>Fresh bread from seven, every day but Monday.</p>
    <a href="about.html">About us</a>
  </body>
</html>
