# Technology news and developer publications.

arstechnica.com: { name: Ars Technica, strip: source esrc bxid cndid hasha hashb hashc }
theverge.com: { name: The Verge, strip: ueid }
techcrunch.com: { name: TechCrunch, strip: tpcc }
cnet.com: { name: CNET, strip: ServiceType UniqueID PostType TheTime intcid linkId }
zdnet.com: { name: ZDNET, strip: ftag bhid }
engadget.com: { name: Engadget, strip: src }
theregister.com: { name: The Register, strip: td ref }
404media.co: { name: 404 Media, strip: ref }
venturebeat.com: { name: VentureBeat, strip: __vfz }
bleepingcomputer.com: { name: BleepingComputer, strip: traffic_source }
thehackernews.com: { name: The Hacker News, strip: _m }
therecord.media: { name: The Record, strip: trk }
thestack.technology: { name: The Stack, strip: ref }
cybernews.com: { name: Cybernews, strip: source medium campaign }
macrumors.com: { name: MacRumors, strip: Bibblio_source }
slashgear.com: { name: SlashGear, strip: zsource }
slashdot.org: { name: Slashdot, strip: sdsrc }
techtarget.com: { name: TechTarget, strip: asrc }
cmswire.com: { name: CMSWire, strip: source is_rec }
infoq.com: { name: InfoQ, strip: topicPageSponsorship }
dzone.com: { name: DZone, strip: fromrel }
hackernoon.com: { name: HackerNoon, strip: ref }
hashnode.com: { name: Hashnode, hosts: 'hashnode.{com,dev}', strip: source }
daily.dev: { name: daily.dev, strip: ref }
itnext.io: { name: ITNEXT, strip: source gi }
towardsdatascience.com: { name: Towards Data Science, strip: source gi }
uxdesign.cc: { name: UX Collective, strip: source gi }
sitepoint.com: { name: SitePoint, strip: fromBlog }
geeksforgeeks.org: { name: GeeksforGeeks, strip: ref }
spiceworks.com: { name: Spiceworks, strip: source carPos }
producthunt.com: { name: Product Hunt, strip: ref }
techbook.de: { name: Techbook, strip: ref dtp tbl }
heise.de: { name: Heise, strip: wt_ref wt_t }
tweakers.net: { name: Tweakers, strip: nb }
italian.tech: { name: Italian Tech, strip: source cnt }
tivi.fi: { name: Tivi, strip: ref }
mikrobitti.fi: { name: Mikrobitti, strip: ref }
tekniikkatalous.fi: { name: Tekniikka&Talous, strip: ref }
sbbit.jp: { name: Business+IT, strip: ref }
juejin.cn: { name: Juejin, strip: searchId }
