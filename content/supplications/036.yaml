id: 36
order: 36
topic: prayer
title:
  ar: العون على الذكر والشكر
  fr: L’aide pour bien adorer Allah
source:
  book_number: 1422
  narrator:
    ar: معاذ بن جبل
    fr: Muadh ibn Jabal
  collections:
    abu_dawud: 1522
  grade: sahih
  graded_by: [albani]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - أَعِنِّي: aide-moi
      - عَلَى: à
      - ذِكْرِكَ: T’évoquer
      - وَشُكْرِكَ: et Te remercier
      - وَحُسْنِ: et à bien accomplir
      - عِبَادَتِكَ: Ton adoration
    fr: Ô Allah, aide-moi à T’évoquer, à Te remercier et à bien T’adorer.
explanation:
  ar: >-
    أخذ النبي ﷺ بيد معاذ بن جبل رضي الله عنه وأقسم أنه يحبه، ثم أوصاه ألّا يَدَع هذه الكلمات في
    دُبُر كل صلاة. وفيها يُقرّ العبد بأنه لا يقوى على الطاعة إلا بعون الله، فيسأله العون على ثلاث:
    أن يذكره فلا يغفل، وأن يشكره فلا يجحد، وأن يُحسن عبادته. والمطلوب في الثالثة إتقان العبادة، لا
    مجرد أدائها.
  fr: >-
    Le Prophète ﷺ prit Muadh ibn Jabal par la main, lui jura qu’il l’aimait, puis lui recommanda de
    ne jamais omettre ces mots à la fin de chaque prière. On y reconnaît que même pour obéir à
    Allah, on a besoin de Son aide. On la demande pour trois choses : se souvenir de Lui, Lui être
    reconnaissant et bien L’adorer. La dernière demande porte sur la qualité de l’adoration, et pas
    seulement sur son accomplissement.
glossary:
  - term: أَعِنِّي
    ar: من الإعانة، أي قوِّني ووفِّقني.
    fr: "« Prête-moi assistance » : donne-m’en la force et les moyens."
  - term: ذِكْرِكَ
    ar: استحضارك بالقلب والثناء عليك باللسان.
    fr: >-
      Le dhikr : garder Allah présent dans son cœur et Le mentionner par la parole.
  - term: وَحُسْنِ عِبَادَتِكَ
    ar: أدائها بإخلاص وحضور قلب على الوجه الذي ترضاه.
    fr: >-
      Littéralement « la beauté de Ton adoration » : une adoration sincère, attentive et soignée.
