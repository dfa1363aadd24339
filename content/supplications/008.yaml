id: 8
order: 8
topic: forgiveness
title:
  ar: الاعتراف بظلم النفس
  fr: Le tort fait à soi-même
source:
  book_number: 1475
  narrator:
    ar: أبو بكر الصديق
    fr: Abu Bakr as-Siddiq
  collections:
    bukhari: 6326
    muslim: 2705
  grade: sahih
  graded_by: [bukhari, muslim]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنِّي: certes, je
      - ظَلَمْتُ: j’ai fait du tort
      - نَفْسِي: à moi-même
      - ظُلْمًا: un tort
      - كَثِيرًا،: abondant
    fr: Ô Allah, je me suis fait beaucoup de tort à moi-même,
  - words:
      - وَلَا: et nul ne
      - يَغْفِرُ: pardonne
      - الذُّنُوبَ: les péchés
      - إِلَّا: sauf
      - أَنْتَ،: Toi
    fr: et nul ne pardonne les péchés, sauf Toi.
  - words:
      - فَاغْفِرْ: pardonne donc
      - لِي: à moi
      - مَغْفِرَةً: d’un pardon
      - مِنْ: venant de
      - عِنْدِكَ: auprès de Toi
      - وَارْحَمْنِي،: et fais-moi miséricorde
    fr: Accorde-moi donc un pardon venant de Toi et fais-moi miséricorde.
  - words:
      - إِنَّكَ: certes, Toi
      - أَنْتَ: c’est Toi
      - الْغَفُورُ: Celui qui pardonne
      - الرَّحِيمُ: le Très Miséricordieux
    fr: C’est Toi Celui qui pardonne, le Très Miséricordieux.
explanation:
  ar: >-
    سأل أبو بكر الصدّيق رضي الله عنه النبي ﷺ أن يعلّمه دعاءً يدعو به في صلاته، فعلّمه هذه الكلمات،
    وزاد في رواية: «وفي بيتي». تبدأ بالاعتراف بالتقصير، ثم بالإقرار بأن المغفرة لله وحده، ثم يأتي
    الطلب مختومًا باسمين يناسبانه. وإذا كان الصدّيق على فضله قد أُرشد إلى هذا الاعتراف، فغيره أحوج
    إليه. وقد رُوي «ظلمًا كبيرًا» مكان «ظلمًا كثيرًا».
  fr: >-
    Abu Bakr demanda au Prophète ﷺ une invocation à dire dans sa prière, et reçut celle-ci ; une
    version ajoute qu’il voulait aussi la dire chez lui. On y avoue d’abord ses torts, puis on
    reconnaît qu’Allah seul pardonne, avant de L’implorer par deux noms qui répondent à la demande.
    Si un homme du rang d’Abu Bakr a été invité à cet aveu, personne ne peut se croire sans faute.
    Certains rapporteurs disent « un grand tort » au lieu de « beaucoup de tort ».
glossary:
  - term: ظَلَمْتُ نَفْسِي
    ar: أسأت إليها بالذنوب والتقصير في حق الله.
    fr: >-
      Le péché est une injustice envers soi : c’est à son auteur qu’il nuit d’abord.
  - term: مَغْفِرَةً مِنْ عِنْدِكَ
    ar: مغفرة عظيمة تتفضل بها عليّ وإن لم أستحقها بعملي.
    fr: Un pardon accordé par pure grâce, que mes actes n’ont pas mérité.
  - term: الْغَفُورُ
    ar: كثير المغفرة، الذي يستر الذنوب ويتجاوز عنها.
    fr: >-
      Nom d’Allah : Celui qui pardonne beaucoup, en couvrant les fautes.
explanation_audio:
  url: https://files.zadapps.info/binbaz.org.sa/fatawa/fatawa_dross/alwabel%20_alsaib%20042.mp3
  speaker:
    ar: عبد العزيز بن باز
    fr: Abd al-Aziz ibn Baz
  site: binbaz.org.sa
