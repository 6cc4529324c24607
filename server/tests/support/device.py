"""A signed-in API client, and builders for what it uploads."""

import hashlib
from uuid import UUID

JPEG = b"\xff\xd8\xff\xe0 a photo \xff\xd9"


def compute_key(content):
    return hashlib.sha256(content).hexdigest()


def build_item(index=1, **overrides):
    return {
        "id": str(UUID(int=index)),
        "type": "entry",
        "revision": index,
        "schemaVersion": 1,
        "data": {"text": f"公園を散歩した {index}", "deletedAt": None},
    } | overrides


def build_photo_item(index=1, content=JPEG):
    return build_item(index, type="photo", data={"remoteKey": compute_key(content)})


def get_error(response):
    return response.status_code, response.json["code"]


class Device:
    """Sends the last backup position that it received with each upload, as the app does."""

    def __init__(self, app, token):
        self.app = app
        self.token = token
        self.backup_id = None
        self.cursor = None

    def send_request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}"} | (headers or {})
        client = self.app.test_client()
        return client.open(path, method=method, headers=headers, buffered=True, **options)

    def upload_items(self, *items, pending_change_count=0):
        body = {"items": items, "pendingChangeCount": pending_change_count}
        return self._send_upload("POST", "/backup/items", json=body)

    def put_item(self, item):
        body = {key: value for key, value in item.items() if key != "id"}
        return self._send_upload("PUT", f"/backup/items/{item['id']}", json=body)

    def upload_photo(self, content=JPEG):
        return self._send_upload("PUT", f"/backup/photos/{compute_key(content)}", data=content)

    def continue_backup(self, backup_id, cursor):
        body = {"mode": "continue", "backupId": backup_id, "cursor": cursor}
        return self._send_upload("POST", "/backup/claim", json=body)

    def replace_backup(self):
        return self._send_upload("POST", "/backup/claim", json={"mode": "replace"})

    def get_photo(self, content=JPEG):
        return self.send_request("GET", f"/backup/photos/{compute_key(content)}")

    def get_page(self, **query):
        return self.send_request("GET", "/backup/items", query_string=query)

    def list_items(self, **query):
        return self.get_page(**query).json["items"]

    def get_snapshot(self):
        return self.send_request("GET", "/backup/snapshot")

    def get_account(self):
        return self.send_request("GET", "/account")

    def _send_upload(self, method, path, **options):
        position = {"X-Backup-Id": self.backup_id, "X-Backup-Cursor": self.cursor}
        response = self.send_request(method, path, position if self.backup_id else {}, **options)
        if response.status_code == 200:
            self.cursor, self.backup_id = response.json["cursor"], response.json["backupId"]
        return response
