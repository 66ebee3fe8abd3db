import json
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class StubHttpServer(ThreadingHTTPServer):
    """Records the body of each POST on loopback, and replies with `response_body`."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), StubRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/"
        self.request_bodies = []
        self.status_code = 200
        self.response_body = {}
        # Clear it to delay the reply.
        self.may_reply = threading.Event()
        self.may_reply.set()
        threading.Thread(target=self.serve_forever, args=[0.01], daemon=True).start()

    def stop(self):
        self.may_reply.set()
        self.shutdown()
        self.server_close()


class StubRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.request_bodies.append(
            self.rfile.read(int(self.headers["Content-Length"])).decode()
        )
        self.server.may_reply.wait()
        self.send_response(self.server.status_code)
        self.end_headers()
        self.wfile.write(json.dumps(self.server.response_body).encode())
