id: 21
order: 21
topic: wellbeing
title:
  ar: دعاء الكرب
  fr: Dans la détresse
source:
  book_number: 1502
  narrator:
    ar: عبد الله بن عباس
    fr: Abdallah ibn Abbas
  collections:
    bukhari: 6346
    muslim: 2730
  grade: sahih
  graded_by: [bukhari, muslim]
phrases:
  - words:
      - لَا: il n’y a pas
      - إِلَهَ: de divinité
      - إِلَّا: sauf
      - اللَّهُ: Allah
      - الْعَظِيمُ: l’Immense
      - الْحَلِيمُ،: l’Indulgent
    fr: Il n’y a de divinité qu’Allah, l’Immense, l’Indulgent.
  - words:
      - لَا: il n’y a pas
      - إِلَهَ: de divinité
      - إِلَّا: sauf
      - اللَّهُ: Allah
      - رَبُّ: Seigneur
      - الْعَرْشِ: du Trône
      - الْعَظِيمِ،: immense
    fr: Il n’y a de divinité qu’Allah, Seigneur du Trône immense.
  - words:
      - لَا: il n’y a pas
      - إِلَهَ: de divinité
      - إِلَّا: sauf
      - اللَّهُ: Allah
      - رَبُّ: Seigneur
      - السَّمَاوَاتِ: des cieux
    fr: Il n’y a de divinité qu’Allah, Seigneur des cieux,
  - words:
      - وَرَبُّ: et Seigneur
      - الْأَرْضِ: de la terre
      - وَرَبُّ: et Seigneur
      - الْعَرْشِ: du Trône
      - الْكَرِيمِ: noble
    fr: Seigneur de la terre et Seigneur du noble Trône.
explanation:
  ar: >-
    أخبر ابن عباس رضي الله عنهما أن النبي ﷺ كان يقول هذه الكلمات عند الكرب، وهو الغم الشديد. وليس
    فيها طلب صريح، وإنما هي توحيد وثناء، والثناء على الكريم تعريض بسؤاله. تتكرر فيها كلمة التوحيد في
    ثلاث جُمَل، ومعها ذكر عظمة الله وحِلمه وربوبيته لأعظم المخلوقات. فينصرف قلب المكروب عن همّه إلى
    من بيده تفريجه.
  fr: >-
    Ibn Abbas rapporte que le Prophète ﷺ disait ces mots dans les moments de détresse. Ils ne
    contiennent aucune demande explicite : louer Celui qui peut tout est déjà une façon de L’appeler
    à l’aide. Chacune des trois phrases affirme qu’Allah est la seule divinité, puis rappelle Sa
    grandeur, Sa douceur ou Son règne sur la création. Le cœur se détourne ainsi de son angoisse
    pour regarder vers Celui qui peut la dissiper.
glossary:
  - term: الْعَظِيمُ
    ar: ذو العظمة في ذاته وصفاته، فلا شيء أعظم منه.
    fr: >-
      Nom d’Allah : Celui dont la grandeur dépasse toute chose.
  - term: الْحَلِيمُ
    ar: الذي لا يعاجل العصاة بالعقوبة مع قدرته عليها.
    fr: >-
      Nom d’Allah : Celui qui patiente et ne se hâte pas de punir alors qu’Il le pourrait.
  - term: الْعَرْشِ
    ar: أعظم المخلوقات وأعلاها، وأصله في اللغة سرير المَلِك.
    fr: Le Trône, la plus grande et la plus haute des choses créées.
  - term: الْكَرِيمِ
    ar: الشريف الحسن، وهو هنا صفة للعرش.
    fr: Noble et splendide. L’adjectif qualifie ici le Trône.
