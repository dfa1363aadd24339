# The names that an entry's `source` refers to by key.
# The Arabic is the subject of رواه, صححه or حسنه, so it is in the nominative.
collections:
  bukhari:
    ar: البخاري
    fr: al-Bukhari
  muslim:
    ar: مسلم
    fr: Muslim
  abu_dawud:
    ar: أبو داود
    fr: Abu Dawud
  tirmidhi:
    ar: الترمذي
    fr: at-Tirmidhi
  ibn_majah:
    ar: ابن ماجه
    fr: Ibn Majah
graders:
  bukhari:
    ar: البخاري
    fr: al-Bukhari
  muslim:
    ar: مسلم
    fr: Muslim
  albani:
    ar: الألباني
    fr: al-Albani
