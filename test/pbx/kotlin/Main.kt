package lab

import app.offhook.telephony.engine.SipEngine
import app.offhook.telephony.engine.enumOf
import app.offhook.telephony.engine.execute
import app.offhook.telephony.engine.toMap
import com.google.gson.GsonBuilder
import java.io.File

private class Request(val id: Int, val name: String, val args: List<Any?>)

private val json = GsonBuilder().serializeNulls().create()

// The library's log shares standard output, and may have left a line unfinished.
private fun send(vararg fields: Pair<String, Any?>) = print("\n${json.toJson(mapOf(*fields))}\n")

/** Serves the engine as lines of JSON. test/pbx/hosted-engine.ts is the other side. */
fun main(arguments: Array<String>) {
    val (journal, microphone, speaker) = arguments
    val engine = SipEngine(LinuxHost(File(journal), microphone, speaker))
    val shade = Shade(engine)
    engine.addListener { send("event" to it.toMap()) }

    for (line in generateSequence(::readlnOrNull)) {
        val request = json.fromJson(line, Request::class.java)
        val reply = { result: Any? -> send("id" to request.id, "result" to result) }
        val word = { index: Int -> request.args[index] as String }
        runCatching {
            when (request.name) {
                "buttonsOn" -> reply(shade.buttons(enumOf(word(0))))
                "pressOn" -> reply(shade.press(enumOf(word(0)), enumOf(word(1))))
                "librarySetting" -> engine.withCore { reply(it.config.getString(word(0), word(1), "unset")) }
                else -> engine.execute(request.name, request.args, reply)
            }
        }.onFailure { send("id" to request.id, "error" to it.toString()) }
    }
    Runtime.getRuntime().halt(0)
}
