id: 23
order: 23
topic: forgiveness
title:
  ar: سؤال المغفرة والتوبة مائة مرة
  fr: Accueille mon repentir
source:
  book_number: 1872
  narrator:
    ar: عبد الله بن عمر
    fr: Abdallah ibn Omar
  collections:
    abu_dawud: 1516
    tirmidhi: 3434
  grade: sahih
  graded_by: [albani]
phrases:
  - words:
      - رَبِّ: Seigneur
      - اغْفِرْ: pardonne
      - لِي: à moi
      - وَتُبْ: et accueille le repentir
      - عَلَيَّ،: de ma part
    fr: Seigneur, pardonne-moi et accueille mon repentir.
  - words:
      - إِنَّكَ: certes, Toi
      - أَنْتَ: c’est Toi
      - التَّوَّابُ: Celui qui accueille le repentir
      - الرَّحِيمُ: le Très Miséricordieux
    fr: C’est Toi Celui qui accueille le repentir, le Très Miséricordieux.
explanation:
  ar: >-
    أخبر ابن عمر رضي الله عنهما أنهم كانوا يعُدّون للنبي ﷺ هذا الدعاء مائة مرة في المجلس الواحد. وهو
    يجمع بين طلب المغفرة لما مضى، وطلب التوبة التي يستقيم بها ما بقي. ويُختم باسمين من أسماء الله
    يناسبان المطلوب، هما التوّاب والرحيم. وفي إكثاره ﷺ منه تعليم لأمته أن يكون الاستغفار على ألسنتهم
    في مجالسهم المعتادة.
  fr: >-
    Ibn Omar raconte que les Compagnons, en comptant, entendaient le Prophète ﷺ dire ces mots cent
    fois au cours d’une même assemblée. On y demande le pardon pour ce qui est passé, et un repentir
    agréé pour repartir sur le droit chemin. Les deux noms d’Allah qui terminent l’invocation
    donnent la raison de l’espérer. L’exemple du Prophète ﷺ montre que la demande de pardon a sa
    place au milieu des échanges ordinaires.
glossary:
  - term: رَبِّ
    ar: أي يا ربي، حُذف منه حرف النداء وياء المتكلم.
    fr: Forme abrégée de « ô mon Seigneur », dont la voyelle finale est brève.
  - term: وَتُبْ عَلَيَّ
    ar: وفِّقني للتوبة واقبلها مني.
    fr: >-
      Littéralement « reviens vers moi » : inspire-moi le repentir, puis accepte-le.
  - term: التَّوَّابُ
    ar: الذي يقبل توبة عباده مرة بعد مرة.
    fr: >-
      Nom d’Allah : Celui qui accepte le repentir aussi souvent que l’on revient à Lui.
