id: 14
order: 14
topic: refuge
title:
  ar: فتنة النار وشر الغنى والفقر
  fr: Feu, richesse et pauvreté
source:
  book_number: 1481
  narrator:
    ar: عائشة
    fr: Aïcha
  collections:
    abu_dawud: 1543
    tirmidhi: 3495
  grade: sahih
  graded_by: [albani]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنِّي: certes, je
      - أَعُوذُ: je cherche refuge
      - بِكَ: auprès de Toi
    fr: Ô Allah, je cherche refuge auprès de Toi
  - words:
      - مِنْ: contre
      - فِتْنَةِ: l’épreuve
      - النَّارِ،: du Feu
      - وَعَذَابِ: et le châtiment
      - النَّارِ،: du Feu
    fr: contre l’épreuve du Feu et le châtiment du Feu,
  - words:
      - وَمِنْ: et contre
      - شَرِّ: le mal
      - الْغِنَى: de la richesse
      - وَالْفَقْرِ: et de la pauvreté
    fr: et contre le mal de la richesse et de la pauvreté.
explanation:
  ar: >-
    روت عائشة رضي الله عنها أن النبي ﷺ كان يدعو بهذه الكلمات. فاستعاذ أولًا من الفتنة التي تفضي إلى
    النار، ثم من عذابها، فجمع بين السبب وعاقبته. ثم استعاذ من شر الغنى والفقر، لأن في كل منهما
    امتحانًا: فالغنى قد يُطغي صاحبه، والفقر قد يحمله على السخط أو الكسب الحرام. والمستعاذ منه هنا هو
    الشر الذي قد يصحب الحالين، فليس أحدهما مذمومًا لذاته.
  fr: >-
    Aïcha rapporte que le Prophète ﷺ invoquait Allah en ces termes. Il demande d’être protégé de
    l’épreuve qui mène au Feu, puis du châtiment lui-même : de la cause et de sa conséquence. Il
    nomme ensuite la richesse et la pauvreté, car l’une peut rendre orgueilleux et l’autre amer ou
    malhonnête. Aucune des deux n’est blâmée en soi : c’est le mal qui peut les accompagner que l’on
    redoute.
glossary:
  - term: فِتْنَةِ النَّارِ
    ar: >-
      الفتنة التي تؤدي إلى دخول النار، وقيل: سؤال خَزَنتها توبيخًا.
    fr: >-
      L’épreuve qui conduit au Feu celui qui y succombe ; on y a vu aussi les reproches de ses
      gardiens.
  - term: شَرِّ الْغِنَى
    ar: البَطَر والبخل وإنفاق المال في غير حقه.
    fr: L’arrogance, l’avarice et le mauvais usage de l’argent.
  - term: وَالْفَقْرِ
    ar: أي وشر الفقر، كالجزع والحسد وقلة الصبر.
    fr: >-
      Le mal de la pauvreté : le désespoir, l’envie et la tentation du gain illicite.
