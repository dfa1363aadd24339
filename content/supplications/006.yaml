id: 6
order: 6
topic: guidance
title:
  ar: الهداية والسداد
  fr: Être guidé et viser juste
source:
  book_number: 1473
  narrator:
    ar: علي بن أبي طالب
    fr: Ali ibn Abi Talib
  collections:
    muslim: 2725
  grade: sahih
  graded_by: [muslim]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - اهْدِنِي: guide-moi
      - وَسَدِّدْنِي: et fais-moi agir avec justesse
    fr: Ô Allah, guide-moi et fais-moi agir avec justesse.
explanation:
  ar: >-
    علّم النبي ﷺ عليًّا رضي الله عنه هذا الدعاء، وليس فيه إلا طلبان. أولهما الهداية إلى الطريق
    الصحيح، وثانيهما السَّداد، وهو إصابة الحق في القول والعمل. فقد يعرف المرء الطريق ثم يخطئ في
    السير فيه، فاحتاج إلى الأمرين معًا. وجاء في رواية أخرى بلفظ: «اللهم إني أسألك الهدى والسداد».
  fr: >-
    Le Prophète ﷺ a enseigné à Ali cette invocation, qui tient en deux demandes. La première est de
    trouver le bon chemin ; la seconde, de toucher juste dans ce que l’on dit et ce que l’on fait.
    Il faut les deux, car on peut connaître la route et s’y prendre mal. Une autre version dit : « Ô
    Allah, je Te demande la guidée et la justesse. »
glossary:
  - term: اهْدِنِي
    ar: دُلّني على الحق ووفِّقني إلى اتباعه.
    fr: Montre-moi le bon chemin et conduis-moi, comme on guide un voyageur.
  - term: وَسَدِّدْنِي
    ar: اجعلني مصيبًا مستقيمًا في أموري، من تسديد السهم نحو الهدف.
    fr: >-
      Le verbe se dit d’une flèche que l’on pointe droit sur sa cible : rends justes mes paroles et
      mes actes.
