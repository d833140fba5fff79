# Travel, maps, food, tickets, homes and jobs. Dates, guests and currencies stay.

booking.com:
  name: Booking.com
  path: '/(?:hotel/|searchresults|city/|index|Share-|\?)'
  strip: >-
    aid label sid srpvid srepoch ucfs arphpl hpos hapos sr_order sr_pri_blocks dist from
    from_sf src src_elem sb search_pageview_id ac_position ac_click_type ac_langcode
    ac_suggestion_list_length ac_meta search_selected efdco
  example: https://www.booking.com/hotel/pt/harbor-inn.html?aid=304142&label=gen173nr&sid=4f2a9c81&checkin=2025-06-01

airbnb.com:
  name: Airbnb
  hosts: >-
    airbnb.{com,ae,at,be,ca,ch,cl,cz,de,dk,es,fi,fr,gr,ie,it,jp,mx,nl,no,pl,pt,ru,se}
    airbnb.co.{id,in,kr,nz,uk,za} airbnb.com.{ar,au,br,co,hk,sg,tr,tw}
  path: /(?:rooms|experiences|services|luxury|s|h)/
  strip: >-
    source_impression_id federated_search_id federated_search_session_id unique_share_id
    viralityEntryPoint s source previous_page_section_name search_mode search_type channel
  example: https://www.airbnb.com/rooms/28653041?adults=2&viralityEntryPoint=1&s=76&unique_share_id=4f2a9c81

expedia.com:
  name: Expedia
  hosts: expedia.{com,ca,de,es,fr,it,mx,nl,co.in,co.jp,co.uk,com.au,com.br,com.sg}
  strip: &expedia >-
    rfrr pwa_ts x_pwa referrerUrl searchId userIntent affcid afflid semcid semdtl mdpcid mdpdtl
    emlcid emldtl olacid brandcid ref_id my_ad
  example: https://www.expedia.com/Lisbon-Hotels-Harbor-Inn.h2865304.Hotel-Information?chkin=2025-06-01&rfrr=HSR&pwa_ts=1736500000

hotels.com:
  name: Hotels.com
  strip: *expedia

vrbo.com:
  name: Vrbo
  strip: *expedia

tripadvisor.com:
  name: Tripadvisor
  hosts: tripadvisor.{com,ca,de,es,fr,ie,in,it,jp,nl,pt,ru,co.kr,co.nz,co.uk,com.ar,com.au,com.br,com.mx,com.sg,com.tr}
  strip: m supci supag supsc supai supap supdv supnt supkl supti suplp supli supbl supcm
  example: https://www.tripadvisor.com/Attraction_Review-g189158-d195318-Reviews-Belem_Tower.html?m=19905

agoda.com:
  name: Agoda
  # `cid` stays because it can change the price.
  strip: tag searchrequestid ds
  example: https://www.agoda.com/harbor-inn/hotel/lisbon-pt.html?checkIn=2025-06-01&tag=4f2a9c81

trip.com:
  name: Trip.com
  strip: allianceid sid trip_sub* ouid
  example: https://www.trip.com/hotels/detail/?hotelId=2865304&Allianceid=810504&SID=1394411

skyscanner.net:
  name: Skyscanner
  hosts: skyscanner.{net,com,ca,de,es,fr,it,jp,nl,co.in,co.kr,com.au,com.br}
  strip: ref associateid previousCultureSource redirectedFrom
  example: https://www.skyscanner.net/transport/flights/lond/lis/250601/?adultsv2=2&ref=home

yelp.com:
  name: Yelp
  hosts: yelp.{com,ca,de,fr,co.uk,com.au}
  path: /biz/
  strip: osq override_cta ref uid
  example: https://www.yelp.com/biz/harbor-cafe-seattle?osq=coffee

dianping.com:
  name: Dianping
  strip: msource shareid
  example: https://m.dianping.com/shopshare/Kx9mQ2pLw7?msource=Appshare2021&shareid=Zx81kQ_1736

doordash.com:
  name: DoorDash
  path: /store/
  strip: cursor rwg_token
  example: https://www.doordash.com/store/harbor-cafe-2865304/?cursor=eyJzZWFyY2gi&pickup=false

ubereats.com:
  name: Uber Eats
  strip: campaign sub-campaign marketing-visitor-id rwg_token

ticketmaster.com:
  name: Ticketmaster
  hosts: ticketmaster.{com,ca,de,es,ie,nl,co.uk,com.au,com.mx}
  strip: tm_link camefrom impradid impradname ircid REFERRAL_ID
  example: https://www.ticketmaster.com/event/0B00614F2A9C81D3?tm_link=tm_homeA_header_search

zillow.com:
  name: Zillow
  path: /homedetails/
  strip: rtoken
  example: https://www.zillow.com/homedetails/12-Harbor-St/28653041_zpid/?rtoken=4f2a9c81

indeed.com:
  name: Indeed
  path: '/(?:m/)?(?:viewjob|jobs|cmp/|q-)'
  strip: from tk advn adid ad sjdu xpse xkcb xfps vjs alid acatk camk pub
  example: https://www.indeed.com/viewjob?jk=4f2a9c81d3b71e05&from=shareddesktop_copy&tk=1ikx9mq2

glassdoor.com:
  name: Glassdoor
  hosts: glassdoor.{com,ca,de,fr,co.in,co.uk,com.au}
  path: /job-listing/
  keep: jl jobListingId countryRedirect
  example: https://www.glassdoor.com/job-listing/editor-JV_KO0,6.htm?jl=1009528653041&src=GD_JOB_AD&guid=00000194
