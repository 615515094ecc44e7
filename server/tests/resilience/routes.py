"""Every route, and the roles that may call it. None is an anonymous caller."""

from goodstead.accounts.models import Role
from goodstead.accounts.tokens import register_device
from goodstead.extensions import db

MEMBER, COACH, EDITOR = {Role.MEMBER}, {Role.COACH}, {Role.EDITOR}
SIGNED_IN = set(Role)
PUBLIC = {*Role, None}
REFRESH_TOKEN_ROUTES = {"POST /auth/refresh", "POST /auth/logout"}

ROLES_BY_ROUTE = {
    "GET /health/live": PUBLIC,
    "GET /health/ready": PUBLIC,
    "GET /legal/{page_name}": PUBLIC,
    "GET /media/{token}/{path}": PUBLIC,
    "GET /post-photos/{token}": PUBLIC,
    "GET /posters/{key}": PUBLIC,
    "POST /auth/register": PUBLIC,
    "POST /auth/login": PUBLIC,
    "POST /auth/reset-code": PUBLIC,
    "POST /auth/reset-password": PUBLIC,
    "POST /auth/refresh": SIGNED_IN,
    "POST /auth/logout": SIGNED_IN,
    "PATCH /account": SIGNED_IN,
    "PUT /account/password": SIGNED_IN,
    "GET /content": SIGNED_IN,
    "GET /content/{content_id}": SIGNED_IN,
    "POST /media": SIGNED_IN,
    "GET /threads/{thread_id}": MEMBER | COACH,
    "GET /threads/{thread_id}/messages": MEMBER | COACH,
    "POST /threads/{thread_id}/messages": MEMBER | COACH,
    "POST /threads/{thread_id}/read": MEMBER | COACH,
    "GET /posts": MEMBER | COACH,
    "GET /posts/{post_id}": MEMBER | COACH,
    "PUT /posts/{post_id}/like": MEMBER | COACH,
    "DELETE /posts/{post_id}/like": MEMBER | COACH,
    "GET /posts/{post_id}/comments": MEMBER | COACH,
    "POST /posts/{post_id}/comments": MEMBER | COACH,
    "DELETE /comments/{comment_id}": MEMBER | COACH,
    "GET /posting-status": MEMBER | COACH,
    "GET /profile": MEMBER,
    "PUT /profile": MEMBER,
    "PATCH /profile": MEMBER,
    "GET /entitlement": MEMBER,
    "POST /entitlement/sync": MEMBER,
    "GET /email-preferences": MEMBER,
    "PUT /email-preferences": MEMBER,
    "GET /blocks": MEMBER,
    "PUT /blocks/{member_id}": MEMBER,
    "DELETE /blocks/{member_id}": MEMBER,
    "POST /posts": MEMBER,
    "DELETE /posts/{post_id}": MEMBER,
    "POST /posts/{post_id}/report": MEMBER,
    "POST /comments/{comment_id}/report": MEMBER,
    "GET /programme": MEMBER,
    "POST /programme/level-decision": MEMBER,
    "PUT /sessions/{session_id}/skip": MEMBER,
    "DELETE /sessions/{session_id}/skip": MEMBER,
    "POST /sessions/{session_id}/swap": MEMBER,
    "POST /sessions/{session_id}/complete": MEMBER,
    "GET /content/{content_id}/gentler-alternative": MEMBER,
    "GET /session-logs": MEMBER,
    "POST /session-logs": MEMBER,
    "POST /unwell-reports": MEMBER,
    "PUT /pain-flags/{flag_id}/follow-up": MEMBER,
    "POST /pain-flags/resolutions-seen": MEMBER,
    "GET /progress": MEMBER,
    "POST /fitness-test-results": MEMBER,
    "GET /account/export": MEMBER,
    "DELETE /account": MEMBER,
    "GET /inbox/counts": COACH,
    "GET /inbox/flags": COACH,
    "GET /inbox/threads": COACH,
    "POST /threads/{thread_id}/dismiss": COACH,
    "POST /pain-flags/{flag_id}/resolve": COACH,
    "GET /members": COACH,
    "GET /members/{member_id}": COACH,
    "GET /members/{member_id}/programme": COACH,
    "PATCH /members/{member_id}/programme": COACH,
    "GET /members/{member_id}/progress": COACH,
    "GET /members/{member_id}/safe-videos": COACH,
    "GET /members/{member_id}/session-logs": COACH,
    "GET /moderation/queue": COACH,
    "POST /moderation/posts/{post_id}/restore": COACH,
    "POST /moderation/posts/{post_id}/remove": COACH,
    "POST /moderation/comments/{comment_id}/restore": COACH,
    "POST /moderation/comments/{comment_id}/remove": COACH,
    "GET /moderation/suspensions": COACH,
    "PUT /moderation/suspensions/{member_id}": COACH,
    "DELETE /moderation/suspensions/{member_id}": COACH,
    "GET /editor/content": EDITOR,
    "GET /editor/content/{content_id}": EDITOR,
    "PUT /editor/content/{content_id}": EDITOR,
    "GET /media/{key}": EDITOR,
    "POST /media/captions": EDITOR,
}


def create_headers(user, route=None):
    """Sign `user` in on a new device, since some routes revoke the device that calls them."""
    if user is None:
        return {}
    tokens = register_device(user)
    db.session.commit()
    token = tokens.refresh_token if route in REFRESH_TOKEN_ROUTES else tokens.access_token
    return {"Authorization": f"Bearer {token}"}
