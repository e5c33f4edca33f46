from http.server import BaseHTTPRequestHandler, HTTPServer

PORT = 8080


def greet(name):
    return f"Hello, {name}!"


class Handler(BaseHTTPRequestHandler):
    def do_GET(self):
        # FIXME: send a Content-Type header
        self.send_response(200)
        self.end_headers()
        self.wfile.write(greet(self.path[1:] or "world").encode())


if __name__ == "__main__":
    HTTPServer(("localhost", PORT), Handler).serve_forever()
