id: 42
order: 42
topic: daily
title:
  ar: "عند النوم: النجاة يوم البعث"
  fr: "Au coucher : la résurrection"
source:
  book_number: 1464
  narrator:
    ar: حذيفة بن اليمان
    fr: Hudhayfa ibn al-Yaman
  collections:
    tirmidhi: 3398
    abu_dawud: 5045
  grade: sahih
  graded_by: [albani]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - قِنِي: préserve-moi de
      - عَذَابَكَ: Ton châtiment
      - يَوْمَ: le jour où
      - تَبْعَثُ: Tu ressusciteras
      - عِبَادَكَ: Tes serviteurs
    fr: >-
      Ô Allah, préserve-moi de Ton châtiment le jour où Tu ressusciteras Tes serviteurs.
explanation:
  ar: >-
    روى حذيفة رضي الله عنه أن النبي ﷺ كان إذا أراد أن ينام وضع يده اليمنى تحت خدّه، ثم قال هذا
    الدعاء. وفي رواية حفصة رضي الله عنها عند أبي داود أنه كان يقوله ثلاث مرات. والنوم يذكّر بالموت،
    واليقظة بعده تذكّر بالبعث، فناسب أن يسأل العبد عند نومه النجاة من العذاب يوم يقوم الناس من
    قبورهم.
  fr: >-
    Hudhayfa rapporte que le Prophète ﷺ, quand il voulait dormir, plaçait sa main droite sous sa
    joue puis disait cette invocation. Dans la version de Hafsa, rapportée par Abu Dawud, il la
    disait trois fois. S’endormir fait penser à la mort, et se réveiller à la résurrection : c’est
    un moment propice pour demander d’être épargné le jour où tous se lèveront de leur tombe.
glossary:
  - term: قِنِي
    ar: احفظني واصرف عني، وهو دعاء من الفعل «وَقَى».
    fr: >-
      « Protège-moi » : l’impératif du verbe « waqā » se réduit à la syllabe « qi », suivie de « nī
      », « moi ».
  - term: تَبْعَثُ
    ar: تحيي الموتى وتخرجهم من قبورهم للحساب.
    fr: >-
      Rendre la vie aux morts pour le Jugement ; le même verbe sert à dire « réveiller ».
