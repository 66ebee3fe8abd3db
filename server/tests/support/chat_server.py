import json
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class FakeChatServer(ThreadingHTTPServer):
    """An OpenAI-compatible chat endpoint on loopback that replies with `content`."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ChatRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/v1/chat/completions"
        self.request_bodies = []
        self.status_code = 200
        self.content = ""
        # Clear it to hold back the reply.
        self.may_reply = threading.Event()
        self.may_reply.set()
        threading.Thread(target=self.serve_forever, args=[0.01], daemon=True).start()

    def stop(self):
        self.may_reply.set()
        self.shutdown()
        self.server_close()


class ChatRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.request_bodies.append(
            self.rfile.read(int(self.headers["Content-Length"])).decode()
        )
        self.server.may_reply.wait()
        self.send_response(self.server.status_code)
        self.end_headers()
        self.wfile.write(
            json.dumps({"choices": [{"message": {"content": self.server.content}}]}).encode()
        )
