id: 34
order: 34
topic: prayer
title:
  ar: الاستعاذة من أربع بعد التشهد
  fr: "Après le tashahhud : quatre périls"
source:
  book_number: 1423
  narrator:
    ar: أبو هريرة
    fr: Abu Hurayra
  collections:
    muslim: 588
  grade: sahih
  graded_by: [muslim]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنِّي: certes, je
      - أَعُوذُ: je cherche refuge
      - بِكَ: auprès de Toi
      - مِنْ: contre
      - عَذَابِ: le châtiment
      - جَهَنَّمَ،: de l’Enfer
    fr: >-
      Ô Allah, je cherche refuge auprès de Toi contre le châtiment de l’Enfer,
  - words:
      - وَمِنْ: et contre
      - عَذَابِ: le châtiment
      - الْقَبْرِ،: de la tombe
    fr: contre le châtiment de la tombe,
  - words:
      - وَمِنْ: et contre
      - فِتْنَةِ: l’épreuve
      - الْمَحْيَا: de la vie
      - وَالْمَمَاتِ،: et de la mort
    fr: contre l’épreuve de la vie et de la mort,
  - words:
      - وَمِنْ: et contre
      - شَرِّ: le mal
      - فِتْنَةِ: de l’épreuve
      - الْمَسِيحِ: du messie
      - الدَّجَّالِ: imposteur
    fr: et contre le mal de l’épreuve du faux messie.
explanation:
  ar: >-
    علّم النبي ﷺ المصلي إذا تشهّد أن يستعيذ بالله من أربع، وبيّن له ما يقول. اثنتان منها عذاب بعد
    الموت: عذاب جهنم وعذاب القبر. واثنتان فتن قد تفضي إليه: فتنة المحيا والممات، وفتنة المسيح الدجال
    التي أُفردت بالذكر لشدتها. وبهذا يسأل العبد السلامة من العقوبة ومن أسبابها معًا.
  fr: >-
    Le Prophète ﷺ a enseigné à celui qui prie de chercher refuge auprès d’Allah contre quatre choses
    une fois dit le tashahhud, l’attestation de foi récitée en position assise. Deux d’entre elles
    sont des châtiments qui suivent la mort : celui de l’Enfer et celui de la tombe. Les deux autres
    sont des épreuves qui peuvent y conduire : celle de la vie et de la mort, et celle du faux
    messie, nommée à part en raison de sa gravité. On demande ainsi d’être préservé à la fois de la
    punition et de ses causes.
glossary:
  - term: جَهَنَّمَ
    ar: اسم من أسماء النار في الآخرة.
    fr: La Géhenne, l’un des noms du Feu de l’au-delà.
  - term: فِتْنَةِ الْمَحْيَا
    ar: ما يُمتحَن به الإنسان في حياته من الشهوات والشبهات والشدائد.
    fr: >-
      Tout ce qui met la foi à l’épreuve durant la vie : passions, doutes et adversité.
  - term: وَالْمَمَاتِ
    ar: "الموت، وفتنته ما يعرض عند الاحتضار، وقيل: سؤال القبر."
    fr: >-
      La mort ; son épreuve est celle de l’agonie ou, selon une autre explication, l’interrogatoire
      de la tombe.
  - term: الْمَسِيحِ الدَّجَّالِ
    ar: >-
      الكذّاب الذي يخرج في آخر الزمان فيفتن الناس، وهو غير المسيح عيسى عليه السلام.
    fr: >-
      Le Dajjal ou Antéchrist, grand imposteur de la fin des temps, à ne pas confondre avec le
      Messie Jésus.
explanation_audio:
  url: https://files.zadapps.info/binbaz.org.sa/fatawa/nour_3la_aldarb/nour_409/40902.mp3
  speaker:
    ar: عبد العزيز بن باز
    fr: Abd al-Aziz ibn Baz
  site: binbaz.org.sa
