# News sites of the Americas.

# United States: national
abcnews.go.com: { name: ABC News, hosts: abcnews.go.com abcnews.com, strip: cid }
cbsnews.com: { name: CBS News, strip: intcid linkId ftag }
today.com: { name: Today, strip: cid }
ms.now: { name: MS NOW, hosts: ms.now msnbc.com, strip: cid }
usatoday.com: { name: USA Today, strip: gnt-cfr gca-cat gca-uir gca-epti gca-ft gca-ds tbref csp }
newsweek.com: { name: Newsweek, strip: subref }
time.com: { name: Time, strip: iid xid }
thehill.com: { name: The Hill, strip: emaila emailb }
politico.com: { name: Politico, path: /news/, strip: nname nid nrid nlid cid }
thedailybeast.com: { name: The Daily Beast, strip: ref source via }
huffpost.com: { name: HuffPost, strip: ncid d_id ncid_tag }
buzzfeednews.com: { name: BuzzFeed News, strip: ref origin d_id bfsource }
propublica.org: { name: ProPublica, path: /article/, strip: source }
slate.com: { name: Slate, strip: via }
theepochtimes.com: { name: The Epoch Times, strip: ea_src ea_med }
theblaze.com: { name: Blaze Media, strip: tpcc }
insideedition.com: { name: Inside Edition, strip: intcid linkId }
blavity.com: { name: Blavity, strip: source }
csmonitor.com: { name: The Christian Science Monitor, strip: icid cmpid }
usnews.com: { name: U.S. News, path: /news/, strip: src int }
voanews.com: { name: Voice of America, strip: ltflags }

# United States: government and policy
defenseone.com: { name: Defense One, strip: oref }
govexec.com: { name: Government Executive, strip: oref }
nextgov.com: { name: Nextgov, strip: oref }
route-fifty.com: { name: Route Fifty, strip: oref }
foreignpolicy.com: { name: Foreign Policy, strip: tpcc }
bloomberglaw.com: { name: Bloomberg Law, strip: trk in_source leadSource srnd }
law360.com: { name: Law360, strip: nl_pk nlsidx nlaidx }
law.com: { name: Law.com, strip: slreturn }

# United States: regional
bostonglobe.com: { name: The Boston Globe, strip: p1 s_campaign }
boston.com: { name: Boston.com, strip: p1 s_campaign }
bostonherald.com: { name: Boston Herald, strip: g2i_source g2i_medium g2i_campaign }
sfgate.com: { name: SFGate, strip: IPID }
sfchronicle.com: { name: San Francisco Chronicle, strip: IPID }
houstonchronicle.com: { name: Houston Chronicle, strip: IPID }
startribune.com: { name: The Minnesota Star Tribune, strip: refresh }
freep.com: { name: Detroit Free Press, strip: gnt-cfr gca-cat gca-uir gca-epti gca-ft gca-ds }
azcentral.com: { name: The Arizona Republic, strip: gnt-cfr gca-cat gca-uir gca-epti gca-ft gca-ds }
indystar.com: { name: IndyStar, strip: gnt-cfr gca-cat gca-uir gca-epti gca-ft gca-ds }
tennessean.com: { name: The Tennessean, strip: gnt-cfr gca-cat gca-uir gca-epti gca-ft gca-ds }
wfaa.com: { name: WFAA, strip: ref }
cbs42.com: { name: CBS 42, strip: ipid }
ktla.com: { name: KTLA, strip: ipid }
wgntv.com: { name: WGN-TV, strip: ipid }
newsnationnow.com: { name: NewsNation, strip: ipid }
abc7.com: { name: ABC7 Los Angeles, strip: ex_cid }
nbcnewyork.com: { name: NBC New York, strip: _osource }

# Canada
cbc.ca: { name: CBC, strip: cmp __vfz }
ctvnews.ca: { name: CTV News, strip: cid taid }
theglobeandmail.com: { name: The Globe and Mail, strip: cmpid }
thestar.com: { name: Toronto Star, strip: li_source li_medium }
thehub.ca: { name: The Hub, strip: ref hubcta }
radio-canada.ca: { name: Radio-Canada, strip: partageApp accesVia }
singtao.ca: { name: Sing Tao Canada, strip: referid }

# Latin America
uol.com.br: { name: UOL, strip: cmpid }
