from linnet.blocks.service import block_user
from linnet.extensions import db


def create_block(blocker, blocked):
    block_user(blocker_id=blocker.id, blocked_id=blocked.id)
    db.session.commit()
