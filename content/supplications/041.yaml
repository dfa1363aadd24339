id: 41
order: 41
topic: daily
title:
  ar: "عند النوم: حفظ النفس ورحمتها"
  fr: "Au coucher : garde mon âme"
source:
  book_number: 1460
  narrator:
    ar: أبو هريرة
    fr: Abu Hurayra
  collections:
    bukhari: 6320
    muslim: 2714
  grade: sahih
  graded_by: [bukhari, muslim]
phrases:
  - words:
      - بِاسْمِكَ: en Ton nom
      - رَبِّي: mon Seigneur
      - وَضَعْتُ: j’ai posé
      - جَنْبِي،: mon flanc
    fr: En Ton nom, mon Seigneur, je me couche,
  - words:
      - وَبِكَ: et par Toi
      - أَرْفَعُهُ،: je le relève
    fr: et c’est par Toi que je me relève.
  - words:
      - إِنْ: si
      - أَمْسَكْتَ: Tu retiens
      - نَفْسِي: mon âme
      - فَارْحَمْهَا،: alors fais-lui miséricorde
    fr: Si Tu retiens mon âme, fais-lui miséricorde,
  - words:
      - وَإِنْ: et si
      - أَرْسَلْتَهَا: Tu la renvoies
      - فَاحْفَظْهَا: alors garde-la
    fr: et si Tu la renvoies, garde-la
  - words:
      - بِمَا: avec ce par quoi
      - تَحْفَظُ: Tu gardes
      - بِهِ: par cela
      - عِبَادَكَ: Tes serviteurs
      - الصَّالِحِينَ: vertueux
    fr: comme Tu gardes Tes serviteurs vertueux.
explanation:
  ar: >-
    علّم النبي ﷺ من أوى إلى فراشه أن ينفضه بطرف إزاره الداخلي، لأنه لا يدري ما وقع عليه بعده، ثم
    يقول هذا الدعاء. وفيه يتذكر العبد أن النوم شبيه بالموت، وأن روحه بيد الله، إن شاء قبضها وإن شاء
    ردّها. فيسأل لكل حال ما يناسبها: الرحمة إن مات في نومه، والحفظ إن استيقظ ليوم جديد.
  fr: >-
    Le Prophète ﷺ a enseigné à celui qui gagne son lit de l’épousseter avec le pan intérieur de son
    vêtement, car il ignore ce qui s’y est glissé en son absence, puis de dire cette invocation.
    Elle rappelle que le sommeil ressemble à la mort, et qu’il appartient à Allah de retenir l’âme
    ou de la rendre. On demande donc ce qui convient à chaque issue : la miséricorde si l’on meurt
    cette nuit, la protection si l’on se réveille.
glossary:
  - term: وَضَعْتُ جَنْبِي
    ar: اضطجعت للنوم، والجنب شِقّ الإنسان.
    fr: >-
      Littéralement « j’ai posé mon flanc » : je me suis allongé pour dormir.
  - term: أَمْسَكْتَ نَفْسِي
    ar: قبضت روحي في نومي فلم تردّها.
    fr: Retenir l’âme, c’est faire mourir pendant le sommeil.
  - term: أَرْسَلْتَهَا
    ar: رددتها إلى بدني فاستيقظت حيًّا.
    fr: Renvoyer l’âme, c’est la rendre au corps pour le réveil.
  - term: الصَّالِحِينَ
    ar: القائمين بحقوق الله وحقوق عباده.
    fr: >-
      Ceux qui s’acquittent de leurs devoirs envers Allah et envers les gens.
