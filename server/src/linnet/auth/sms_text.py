from linnet.users.models import Language

# Each text must fit one SMS segment: 160 characters in GSM-7, or 70 in UCS-2.
SIGN_IN_SMS_TEMPLATES = {
    Language.ARABIC: "رمز الدخول إلى Linnet هو {code}. لا تشاركه مع أحد.",
    Language.ENGLISH: "Your Linnet code is {code}. Don't share it with anyone.",
    Language.SPANISH: "Tu código de Linnet es {code}. No lo compartas con nadie.",
    Language.PERSIAN: "کد ورود شما به Linnet: {code}\nاین کد را به کسی ندهید.",
    Language.FRENCH: "Votre code Linnet est {code}. Ne le communiquez à personne.",
    Language.INDONESIAN: "Kode Linnet Anda: {code}. Jangan bagikan kepada siapa pun.",
    Language.JAPANESE: "Linnetの認証コードは {code} です。誰にも教えないでください。",
    Language.KOREAN: "Linnet 인증 코드는 {code}입니다. 타인과 공유하지 마세요.",
    Language.PORTUGUESE: "Seu código do Linnet é {code}. Não o compartilhe com ninguém.",
    Language.THAI: "รหัส Linnet ของคุณคือ {code} โปรดอย่าบอกรหัสนี้กับผู้อื่น",
    Language.VIETNAMESE: "Mã Linnet của bạn là {code}. Đừng chia sẻ với bất kỳ ai.",
    Language.SIMPLIFIED_CHINESE: "你的 Linnet 验证码是 {code}。请勿告诉他人。",
    Language.TRADITIONAL_CHINESE: "你的 Linnet 驗證碼是 {code}。請勿告訴他人。",
}


def format_sign_in_sms(code: str, language: Language) -> str:
    return SIGN_IN_SMS_TEMPLATES[language].format(code=code)
