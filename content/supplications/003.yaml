id: 3
order: 3
topic: forgiveness
title:
  ar: دعاء من دخل في الإسلام
  fr: Les mots du nouveau musulman
source:
  book_number: 1469
  narrator:
    ar: طارق بن أشيم
    fr: Tariq ibn Ashyam
  collections:
    muslim: 2697
  grade: sahih
  graded_by: [muslim]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - اغْفِرْ: pardonne
      - لِي: à moi
      - وَارْحَمْنِي،: et fais-moi miséricorde
    fr: Ô Allah, pardonne-moi, fais-moi miséricorde,
  - words:
      - وَاهْدِنِي: et guide-moi
      - وَعَافِنِي: et préserve-moi
      - وَارْزُقْنِي: et accorde-moi ma subsistance
    fr: guide-moi, préserve-moi et accorde-moi ma subsistance.
explanation:
  ar: >-
    كان الرجل إذا أسلم علّمه النبي ﷺ الصلاة، ثم أمره أن يدعو بهذه الكلمات. وهي خمسة مطالب: مغفرة لما
    مضى، ورحمة وهداية لما يُستقبَل، وعافية ورزق تستقيم بهما الحياة. وفي رواية أنه ﷺ علّمها، دون طلب
    الهداية، رجلًا سأله كيف يسأل ربه، وقال له: «فإن هؤلاء تجمع لك دنياك وآخرتك».
  fr: >-
    Quand un homme embrassait l’islam, le Prophète ﷺ lui apprenait la prière, puis lui disait
    d’invoquer Allah par ces mots. Ils contiennent cinq demandes : le pardon pour le passé, la
    miséricorde et la guidée pour la suite, la santé et la subsistance pour la vie de chaque jour.
    Dans une autre version, sans « guide-moi », il les enseigne à un homme qui voulait savoir
    comment s’adresser à son Seigneur. Il lui dit alors qu’ils réunissent pour lui l’ici-bas et
    l’au-delà.
glossary:
  - term: اغْفِرْ
    ar: استر ذنبي وتجاوز عنه، وأصل الغَفْر السَّتر.
    fr: >-
      La racine signifie « couvrir » : Allah cache la faute et renonce à la punir.
  - term: وَعَافِنِي
    ar: سلِّمني من الأمراض والبلايا في ديني وبدني.
    fr: Garde-moi sain et sauf, dans mon corps comme dans ma religion.
  - term: وَارْزُقْنِي
    ar: أعطني ما أنتفع به من قوت ومال وعلم.
    fr: >-
      Donne-moi ce dont j’ai besoin : nourriture et biens, mais aussi savoir et foi.
