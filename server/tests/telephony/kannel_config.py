from string import Template

from dev.config import REPOSITORY_DIRECTORY

SMPP_PORT = 2775
SMSBOX_PORT = 13001
SENDSMS_PORT = 13013
KANNEL_VARIABLES = {
    "KANNEL_ADMIN_PASSWORD": "admin-secret",
    "KANNEL_USERNAME": "linnet",
    "KANNEL_PASSWORD": "kannel-secret",
    "KANNEL_SENDSMS_INTERFACE": "127.0.0.1",
    "SMPP_HOST": "127.0.0.1",
    "SMPP_PORT": SMPP_PORT,
    "SMPP_USERNAME": "linnet",
    "SMPP_PASSWORD": "secret",
}


def write_kannel_config(directory):
    (directory / "messages").mkdir()
    (directory / "reports").mkdir()
    template_path = REPOSITORY_DIRECTORY / "deploy/kannel/kannel.conf.template"
    config_path = directory / "kannel.conf"
    config_path.write_text(
        Template(template_path.read_text()).substitute(
            KANNEL_VARIABLES, KANNEL_SPOOL_DIRECTORY=directory
        )
    )
    return config_path
