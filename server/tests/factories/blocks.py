from linnet.blocks.service import block_user
from linnet.transactions import commit_transaction


def create_block(blocker, blocked):
    block_user(blocker_id=blocker.id, blocked_id=blocked.id)
    commit_transaction()
