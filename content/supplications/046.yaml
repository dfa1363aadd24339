id: 46
order: 46
topic: daily
title:
  ar: عند اشتداد الريح
  fr: Quand le vent souffle fort
source:
  book_number: 1729
  narrator:
    ar: عائشة
    fr: Aïcha
  collections:
    muslim: 899
  grade: sahih
  graded_by: [muslim]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنِّي: certes, je
      - أَسْأَلُكَ: je Te demande
      - خَيْرَهَا،: son bien
    fr: Ô Allah, je Te demande le bien de ce vent,
  - words:
      - وَخَيْرَ: et le bien
      - مَا: de ce qui est
      - فِيهَا،: en lui
    fr: le bien de ce qu’il contient
  - words:
      - وَخَيْرَ: et le bien
      - مَا: de ce que
      - أُرْسِلَتْ: il a été envoyé
      - بِهِ،: avec cela
    fr: et le bien de ce avec quoi il a été envoyé,
  - words:
      - وَأَعُوذُ: et je cherche refuge
      - بِكَ: auprès de Toi
      - مِنْ: contre
      - شَرِّهَا،: son mal
    fr: et je cherche refuge auprès de Toi contre son mal,
  - words:
      - وَشَرِّ: et le mal
      - مَا: de ce qui est
      - فِيهَا،: en lui
    fr: le mal de ce qu’il contient
  - words:
      - وَشَرِّ: et le mal
      - مَا: de ce que
      - أُرْسِلَتْ: il a été envoyé
      - بِهِ: avec cela
    fr: et le mal de ce avec quoi il a été envoyé.
explanation:
  ar: >-
    أخبرت عائشة رضي الله عنها أن النبي ﷺ كان يقول هذا الدعاء إذا عصفت الريح. والريح قد تسوق المطر
    وتُلقح الشجر، وقد تقتلع وتهدم، فيتوجه العبد إلى من أرسلها يسأله نفعها ويستعيذ به من ضررها.
    والدعاء شطران متقابلان، أحدهما للخير والآخر للشر، وفي كل منهما ثلاثة أشياء بالترتيب نفسه: الريح،
    وما فيها، وما أُرسلت به.
  fr: >-
    Aïcha rapporte que le Prophète ﷺ disait cette invocation quand le vent soufflait avec violence.
    Le vent peut amener la pluie et féconder les arbres, comme il peut arracher et détruire : on se
    tourne donc vers Celui qui l’envoie. Les deux moitiés de l’invocation se répondent, l’une pour
    le bien et l’autre pour le mal, dans le même ordre : le vent lui-même, ce qu’il contient et ce
    avec quoi il est envoyé.
glossary:
  - term: خَيْرَهَا
    ar: الضمير يعود على الريح، وهي مؤنثة.
    fr: >-
      « Son bien » : le pronom féminin renvoie au vent, mot féminin en arabe.
  - term: مَا فِيهَا
    ar: ما تحمله من سحاب ولقاح، أو من غبار وحرّ وبَرْد.
    fr: >-
      Ce que le vent transporte : nuages et pollen, ou poussière, chaleur et froid.
  - term: مَا أُرْسِلَتْ بِهِ
    ar: ما بعثها الله به من رحمة أو عذاب.
    fr: Ce qu’Allah l’a chargé d’apporter, miséricorde ou châtiment.
