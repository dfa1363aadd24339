id: 24
order: 24
topic: forgiveness
title:
  ar: دعاء ليلة القدر
  fr: Pour la nuit du Destin
source:
  book_number: 1195
  narrator:
    ar: عائشة
    fr: Aïcha
  collections:
    tirmidhi: 3513
    ibn_majah: 3850
  grade: sahih
  graded_by: [albani]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنَّكَ: certes, Tu es
      - عَفُوٌّ: Celui qui efface les fautes
      - تُحِبُّ: Tu aimes
      - الْعَفْوَ،: effacer les fautes
    fr: Ô Allah, Tu es Celui qui efface les fautes et Tu aimes les effacer,
  - words:
      - فَاعْفُ: efface donc les fautes
      - عَنِّي: de moi
    fr: alors efface les miennes.
explanation:
  ar: >-
    سألت عائشة رضي الله عنها النبي ﷺ عما تقوله إن علمتْ أيّ ليلة هي ليلة القدر، فعلّمها هذا الدعاء.
    فاختار لها في تلك الليلة العظيمة طلبًا واحدًا، هو العفو. وقدّم بين يديه الثناء على الله بأنه
    عَفُوّ وأنه يحب العَفْو، فالداعي يسأل ربه ما يحب سبحانه أن يعطيه.
  fr: >-
    Aïcha demanda au Prophète ﷺ ce qu’elle devrait dire si elle savait quelle nuit est la nuit du
    Destin (Laylat al-Qadr), et il lui apprit ces mots. Pour cette nuit si précieuse, il ne retint
    qu’une demande : que les fautes soient effacées. Elle est précédée d’un éloge qui donne
    confiance, puisque l’on demande à Allah ce qu’Il aime accorder.
glossary:
  - term: عَفُوٌّ
    ar: كثير العفو، يمحو الذنوب ولا يؤاخذ بها.
    fr: >-
      Nom d’Allah : Celui qui pardonne au point de faire disparaître la faute.
  - term: الْعَفْوَ
    ar: التجاوز عن الذنب، وأصله المحو وإزالة الأثر.
    fr: >-
      Le pardon qui ne laisse rien subsister. La racine se dit du vent qui efface des traces sur le
      sable.
  - term: فَاعْفُ عَنِّي
    ar: فتجاوز عني وامحُ ذنوبي.
    fr: « Pardonne-moi donc », sans plus me tenir compte de ce que j’ai fait.
