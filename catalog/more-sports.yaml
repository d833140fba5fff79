# Sports news, leagues and fan shops.

espncricinfo.com: { name: ESPNcricinfo, strip: ex_cid }
cbssports.com: { name: CBS Sports, strip: intcid linkId }
bleacherreport.com: { name: Bleacher Report, strip: enc_em }
theathletic.com: { name: The Athletic, strip: source login_source ref_page checkout_entry_point }
skysports.com: { name: Sky Sports, strip: dcmp }
sportskeeda.com: { name: Sportskeeda, strip: ref article-trending }
fifa.com: { name: FIFA, strip: entryPoint }
nba.com: { name: NBA, strip: cid }
mlb.com: { name: MLB, strip: partnerId affiliateId }
nfl.com: { name: NFL, strip: campaign icampaign }
pinkbike.com: { name: Pinkbike, strip: pbref }
marca.com: { name: Marca, strip: s_kw cid emk }
as.com: { name: AS, strip: omnil id_externo_noti id_externo_rsoc ssm }
record.pt: { name: Record, strip: ref }
gazzetta.it: { name: La Gazzetta dello Sport, strip: refresh_ce }
sporza.be: { name: Sporza, strip: linkId }
sport.cz: { name: Sport.cz, strip: dop_* }
nikkansports.com: { name: Nikkan Sports, strip: nsgid }
sponichi.co.jp: { name: Sponichi, strip: ref }
baseballchannel.jp: { name: Baseball Channel, strip: ref }
baseballking.jp: { name: Baseball King, strip: yahoo }
basketballking.jp: { name: Basketball King, strip: cx_art }
golfdigest.co.jp: { name: Golf Digest Online, strip: car }
netkeiba.com: { name: netkeiba, strip: rf ref }
sportschosun.com: { name: Sports Chosun, strip: f_url }
sportalkorea.com: { name: Sportal Korea, strip: newsstand }
fanatics.com: { name: Fanatics, strip: _ref ab _s }
kitbag.com: { name: Kitbag, strip: _ref ab _s }
shop.nhl.com: { name: NHL Shop, strip: _ref ab _s }
nflshop.com: { name: NFL Shop, strip: _ref ab _s }
mlbshop.com: { name: MLB Shop, strip: _ref ab _s }
alltrails.com: { name: AllTrails, strip: ref }
komoot.com: { name: Komoot, hosts: 'komoot.{com,de}', strip: ref }
