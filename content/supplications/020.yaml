id: 20
order: 20
topic: guidance
title:
  ar: الثبات على الدين
  fr: Rester ferme dans la religion
source:
  book_number: 1489
  narrator:
    ar: أم سلمة
    fr: Umm Salama
  collections:
    tirmidhi: 3522
  grade: sahih
  graded_by: [albani]
phrases:
  - words:
      - يَا: Ô
      - مُقَلِّبَ: Toi qui retournes
      - الْقُلُوبِ،: les cœurs
    fr: Ô Toi qui retournes les cœurs,
  - words:
      - ثَبِّتْ: affermis
      - قَلْبِي: mon cœur
      - عَلَى: dans
      - دِينِكَ: Ta religion
    fr: affermis mon cœur dans Ta religion.
explanation:
  ar: >-
    سُئلت أم سلمة رضي الله عنها عن أكثر دعاء النبي ﷺ إذا كان عندها، فذكرت هذا الدعاء. وفيه مقابلة
    بين التقليب والتثبيت: فالذي يقلّب القلوب هو وحده القادر على تثبيتها. وإذا كان النبي ﷺ يُكثر من
    سؤال الثبات، فلا ينبغي لأحد أن يأمن على إيمانه. فالهداية نعمة يسأل العبد ربه دوامها كما يسأله
    حصولها.
  fr: >-
    On demanda à Umm Salama quelle invocation le Prophète ﷺ répétait le plus lorsqu’il était chez
    elle, et elle cita celle-ci. Deux verbes s’y répondent : Celui qui retourne les cœurs est le
    seul à pouvoir les affermir. Si le Prophète ﷺ demandait si souvent la constance, personne ne
    peut tenir sa foi pour acquise. Après avoir été guidé, il reste à demander de le demeurer.
glossary:
  - term: مُقَلِّبَ
    ar: الذي يحوِّل القلوب من حال إلى حال، ومن مادّته اشتُقّ اسم القلب.
    fr: >-
      Celui qui fait passer les cœurs d’un état à un autre. En arabe, « cœur » et « retourner » ont
      la même racine.
  - term: ثَبِّتْ
    ar: اجعله راسخًا لا يميل ولا يزيغ.
    fr: Rends-le stable, afin que ni le doute ni la tentation ne le fassent dévier.
explanation_audio:
  url: https://files.zadapps.info/binbaz.org.sa/fatawa/nour_3la_aldarb/nour_530/53017.mp3
  speaker:
    ar: عبد العزيز بن باز
    fr: Abd al-Aziz ibn Baz
  site: binbaz.org.sa
