id: 2
order: 2
topic: guidance
title:
  ar: الهدى والتقى
  fr: La guidée et la piété
source:
  book_number: 1468
  narrator:
    ar: عبد الله بن مسعود
    fr: Abdallah ibn Masoud
  collections:
    muslim: 2721
  grade: sahih
  graded_by: [muslim]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنِّي: certes, je
      - أَسْأَلُكَ: je Te demande
      - الْهُدَى: la guidée
      - وَالتُّقَى،: et la piété
    fr: Ô Allah, je Te demande la guidée et la piété,
  - words:
      - وَالْعَفَافَ: et la chasteté
      - وَالْغِنَى: et la richesse (de l’âme)
    fr: la chasteté et la richesse de l’âme.
explanation:
  ar: >-
    روى ابن مسعود رضي الله عنه أن النبي ﷺ كان يسأل ربه هذه الخصال الأربع. فبالهدى يعرف العبد الحق،
    وبالتقى يعمل به. وبالعفاف يكفّ نفسه عما لا يحلّ، وبالغنى يستغني عما في أيدي الناس. فالأُولَيان
    صلاح ما بينه وبين ربه، والأُخرَيان صيانة لنفسه وكرامته بين الخلق.
  fr: >-
    Ibn Masoud rapporte que le Prophète ﷺ demandait ces quatre qualités. La guidée fait connaître la
    vérité, et la piété fait agir en accord avec elle. La chasteté retient devant ce qui n’est pas
    permis, et la richesse, d’abord celle du cœur, libère de l’envie de ce que possèdent les autres.
    Les deux premières règlent la relation à Allah ; les deux dernières gardent la dignité parmi les
    gens.
glossary:
  - term: الْهُدَى
    ar: معرفة الحق والتوفيق إلى اتباعه.
    fr: Connaître le droit chemin et recevoir l’aide pour le suivre.
  - term: وَالتُّقَى
    ar: التقوى، وهي فعل ما أمر الله به وترك ما نهى عنه.
    fr: >-
      La crainte respectueuse d’Allah, qui porte à faire ce qu’Il ordonne et à laisser ce qu’Il
      interdit.
  - term: وَالْعَفَافَ
    ar: التنزّه عما لا يحلّ، والكفّ عن سؤال الناس.
    fr: >-
      Plus large que la chasteté du corps : la retenue devant tout ce qui est illicite ou dégradant.
  - term: وَالْغِنَى
    ar: غنى النفس، والاستغناء عن الناس وعما في أيديهم.
    fr: >-
      Littéralement « la richesse ». On l’entend ici de celle de l’âme : se contenter de ce que l’on
      a et ne pas dépendre des gens.
