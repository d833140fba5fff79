# Magazines and sites about food, style, health and entertainment.

# Condé Nast
vogue.com: { name: Vogue, strip: source esrc bxid cndid hasha hashb hashc }
vanityfair.com: { name: Vanity Fair, strip: source esrc bxid cndid hasha hashb hashc }
gq.com:
  name: GQ
  hosts: gq.com gq-magazine.co.uk gqitalia.it gqmagazine.fr
  strip: source esrc bxid cndid hasha hashb hashc
glamour.com: { name: Glamour, strip: source esrc bxid cndid hasha hashb hashc }
allure.com: { name: Allure, strip: source esrc bxid cndid hasha hashb hashc }
self.com: { name: Self, strip: source esrc bxid cndid hasha hashb hashc }
teenvogue.com: { name: Teen Vogue, strip: source esrc bxid cndid hasha hashb hashc }
them.us: { name: Them, strip: source esrc bxid cndid hasha hashb hashc }
architecturaldigest.com:
  name: Architectural Digest
  strip: source esrc bxid cndid hasha hashb hashc
bonappetit.com: { name: Bon Appétit, strip: source esrc bxid cndid hasha hashb hashc }
epicurious.com: { name: Epicurious, strip: source esrc bxid cndid hasha hashb hashc }
cntraveler.com: { name: Condé Nast Traveler, strip: source esrc bxid cndid hasha hashb hashc }
pitchfork.com: { name: Pitchfork, strip: source esrc bxid cndid hasha hashb hashc }

# People Inc.
people.com: { name: People, strip: did hid lr_input }
ew.com: { name: Entertainment Weekly, strip: did hid lr_input }
allrecipes.com:
  name: Allrecipes
  strip: did hid lr_input internalSource referringId referringContentType
seriouseats.com: { name: Serious Eats, strip: did hid lr_input }
foodandwine.com: { name: Food & Wine, strip: did hid lr_input }
eatingwell.com: { name: EatingWell, strip: did hid lr_input }
realsimple.com: { name: Real Simple, strip: did hid lr_input }
southernliving.com: { name: Southern Living, strip: did hid lr_input }
bhg.com: { name: Better Homes & Gardens, strip: did hid lr_input }
travelandleisure.com: { name: Travel + Leisure, strip: did hid lr_input }
thespruce.com: { name: The Spruce, strip: did hid lr_input }
verywellhealth.com: { name: Verywell Health, strip: did hid lr_input }

# Entertainment
buzzfeed.com: { name: BuzzFeed, strip: ref origin d_id bfsource }
boredpanda.com: { name: Bored Panda, strip: cexp_id cexp_var }
tmz.com: { name: TMZ, strip: adid }
eonline.com: { name: E! News, path: /news/, strip: source medium content }
bet.com: { name: BET, strip: xrs }
ranker.com: { name: Ranker, strip: ref rlf li_source li_medium }
cartoonbrew.com: { name: Cartoon Brew, strip: cbtr }
marvel.com: { name: Marvel, strip: cid linkId }
sonypictures.com: { name: Sony Pictures, strip: lid }
boxofficemojo.com: { name: Box Office Mojo, strip: ref_ }
metacritic.com: { name: Metacritic, strip: ftag }
rottentomatoes.com: { name: Rotten Tomatoes, strip: cmp }

# Health, science and motoring
webmd.com: { name: WebMD, strip: ecd src }
medscape.com: { name: Medscape, strip: ecd src uac impID }
healthline.com: { name: Healthline, strip: slot_pos apid rvid }
medicalnewstoday.com: { name: Medical News Today, strip: apid rvid }
healio.com: { name: Healio, strip: ecp m_bt }
nationalgeographic.com: { name: National Geographic, strip: __F__ __dU__ rid cmpid }
autoblog.com: { name: Autoblog, strip: referrer_id }
autoplus.fr: { name: Auto Plus, strip: idprob sending_id dr_tracker }

# Japan and Korea
natalie.mu: { name: Natalie, strip: ref }
oricon.co.jp: { name: Oricon, strip: anc ref_cd }
mantan-web.jp: { name: Mantan Web, strip: ext_m }
mainichikirei.jp: { name: Mainichi Kirei, strip: ext_m }
eiga.com: { name: Eiga.com, strip: cid }
cinematoday.jp: { name: Cinema Today, strip: g_clk }
cancam.jp: { name: CanCam, path: /archives/, strip: from }
qjweb.jp: { name: Quick Japan Web, strip: from }
tokyo-calendar.jp: { name: Tokyo Calendar, strip: ref }
allabout.co.jp: { name: All About, strip: af_type af_id FM }
bookbang.jp: { name: Book Bang, strip: ui_campaign ui_medium ui_source }
deview.co.jp: { name: Deview, strip: am_ko anc }
wkorea.com: { name: W Korea, strip: ddw ds_ch }
