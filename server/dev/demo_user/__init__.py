"""An automated user, so that one person can try chats, friend requests and calls."""
